import type { Strings } from '../en';

export const analytics: Strings['analytics'] = {
  title: 'კონფიდენციალურობა',
  switch: 'ანონიმური სტატისტიკის გაზიარება',
  help: 'ითვლის, რომელი ფუნქციები გამოიყენება. არასოდეს იგზავნება სათაური, წიგნის ტექსტი ან თქვენი ვინაობა.',
};
