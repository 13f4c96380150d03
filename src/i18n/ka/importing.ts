import type { Strings } from '../en';

export const importing: Strings['importing'] = {
  progress: 'იმპორტი: {{number}} / {{total}}',
  done_one: 'დაემატა {{count}} წიგნი',
  done_other: 'დაემატა {{count}} წიგნი',
  drop: 'ჩააგდეთ ბიბლიოთეკაში დასამატებლად',
  failed_one: 'ერთი ფაილი ვერ დაემატა',
  failed_other: '{{count}} ფაილი ვერ დაემატა',
  refusals: {
    protected: 'ეს წიგნი დაცულია და ვერ გაიხსნება',
    damaged: 'ფაილი დაზიანებულია. სცადეთ მისი ხელახლა ჩამოტვირთვა.',
    unsupported: 'ეს ფაილი არც EPUB-ია და არც PDF.',
    fileTooLarge: 'ფაილი ძალიან დიდია. ზღვარი {{megabytes}} მბ-ია.',
    unpackedTooLarge: 'გაშლილი წიგნი ძალიან დიდია. ზღვარი {{gigabytes}} გბ-ია.',
    tooManyEntries: 'წიგნი ძალიან დიდია. ზღვარი {{entries, number}} ფაილია.',
    needsPassword: 'ამ PDF-ს პაროლი სჭირდება.',
    wrongPassword: 'პაროლი არასწორია.',
    storageFull: 'მეხსიერება სავსეა. გაათავისუფლეთ ადგილი და სცადეთ ხელახლა.',
    unreadable: 'ფაილის წაკითხვა ვერ მოხერხდა. სცადეთ ხელახლა.',
  },
  password: {
    field: 'პაროლი',
    unlock: 'გახსნა',
  },
};
