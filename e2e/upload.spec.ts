import { workbook } from '../server/test/import/workbooks.js';
import { Desk } from './support/desk.js';
import { axeFindings } from './support/inspect.js';
import { setPhoneLanguage } from './support/languages.js';
import { expect, test } from './support/test.js';

const CLERK = '100007';

const WORDS = {
  en: {
    choose: 'Choose files',
    table: 'What is in this sheet?',
    employees: 'Employees',
    leaveOut: 'Leave this sheet out',
    whatIs: (heading: string) => `What is "${heading}"?`,
    columns: ['Employee code', 'Name', 'Designation', 'Office'],
    department: 'Department, for all rows',
    no: 'No, do not use it',
    confirm: 'Confirm',
    saved: /^Saved\.$/,
    remembered: 'Read as you chose last time',
    headings: ['GPF A/c', 'Who', 'Cadre', 'Unit', 'Date of Joining'],
  },
  hi: {
    choose: 'फ़ाइलें चुनें',
    table: 'इस शीट में क्या है?',
    employees: 'कर्मचारी',
    leaveOut: 'यह शीट छोड़ दें',
    whatIs: (heading: string) => `"${heading}" क्या है?`,
    columns: ['कर्मचारी कोड', 'नाम', 'पदनाम', 'कार्यालय'],
    department: 'सभी पंक्तियों के लिए विभाग',
    no: 'नहीं, इसे न लें',
    confirm: 'पुष्टि करें',
    saved: /^सहेज लिया गया।$/,
    remembered: 'आपके पिछले चुनाव के अनुसार',
    headings: ['खाता', 'व्यक्ति', 'संवर्ग', 'इकाई', 'कार्यग्रहण तिथि'],
  },
};

test.use({ viewport: { width: 1366, height: 768 } });

for (const language of ['en', 'hi'] as const) {
  test(`a clerk loads a staff sheet with unknown headings and no department (${language})`, async ({
    phone,
  }) => {
    const { page } = phone;
    const desk = new Desk(page, phone.origin);
    const words = WORDS[language];
    async function choose(code: string) {
      const Staff = [['Tehsil Theog'], words.headings, [code, 'डोलमा नेगी', 'Patwari', 'Theog', '01/07/2019']];
      const Rooms = [
        ['Room', `Extension (${language})`],
        ['Accounts', '21'],
      ];
      const chooser = page.waitForEvent('filechooser');
      await desk.tap(words.choose);
      await (
        await chooser
      ).setFiles({
        name: 'staff.xlsx',
        mimeType: 'application/octet-stream',
        buffer: workbook({ Staff, Rooms }),
      });
    }
    await phone.signIn(CLERK);
    await desk.tap(/^Office desk/);
    await desk.goTo('Upload');
    await setPhoneLanguage(page, language);

    await choose(`${language}-501`);
    await desk.select(words.table).first().selectOption({ label: words.employees });
    await desk.select(words.table).last().selectOption({ label: words.leaveOut });
    for (const [place, label] of words.columns.entries())
      await desk.select(words.whatIs(words.headings[place])).selectOption({ label });
    await desk.field(words.department).fill('Revenue');
    await page.keyboard.press('Enter');
    await desk.sees(`डोलमा नेगी (${language}-501)`);
    await expect(desk.button(words.confirm)).toHaveCount(0);
    expect(await axeFindings(page)).toEqual([]);
    await desk.tap(desk.radio(words.no), words.confirm);
    await desk.sees(words.saved);

    await choose(`${language}-502`);
    await desk.sees(words.remembered);
    await desk.field(words.department).fill('Forest');
    await page.keyboard.press('Enter');
    await desk.sees('Forest');
    await desk.tap(words.confirm);
    await desk.sees(words.saved);
  });
}
