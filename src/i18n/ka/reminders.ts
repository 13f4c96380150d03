import type { Strings } from '../en';

export const reminders: Strings['reminders'] = {
  title: 'საღამოს შეხსენება',
  remindMe: 'კითხვის შეხსენება',
  help: 'ბოლო სტრიქონები და სერია იმ დღეებში, როცა არ წაგიკითხავთ.',
  browserHelp: 'იმ დღეებში, როცა არ წაგიკითხავთ. ბრაუზერში მხოლოდ მაშინ მოდის, როცა აპი გახსნილია.',
  time: 'დრო',
  hour: 'საათი',
  minute: 'წუთი',
  chooseBook: 'კარგი საღამოა ახალი წიგნის დასაწყებად.',
  keepStreak_one: 'ერთი გვერდი თქვენს {{count, number}}-დღიან სერიას შეინარჩუნებს.',
  keepStreak_other: 'ერთი გვერდი თქვენს {{count, number}}-დღიან სერიას შეინარჩუნებს.',
};
