import type { Sentences } from '../message';
import { faults } from './faults';
import { notes } from './notes';

export const hindi: Sentences = {
  faults,
  notes,
  tables: {
    employees: 'कर्मचारी',
    leave_types: 'अवकाश के प्रकार',
    holidays: 'छुट्टियाँ',
    openings: 'प्रारंभिक शेष',
    credits: 'अवकाश जमा',
    entries: 'सेवा पुस्तिका',
  },
  employeeColumns: {
    employee_code: 'कर्मचारी कोड',
    name: 'नाम',
    designation: 'पदनाम',
    office: 'कार्यालय',
    department: 'विभाग',
    reporting_officer_code: 'रिपोर्टिंग अधिकारी',
    active: 'सक्रिय',
    auth_subject: 'खाता',
  },
  report: {
    sheet: 'शीट "{{sheet}}"',
    row: 'पंक्ति {{row}}',
    column: 'कॉलम {{column}}',
    value: 'मान "{{value}}"',
    counts: '{{added}} नए, {{changed}} में बदलाव, {{unchanged}} यथावत, {{removed}} हटे',
    opening:
      '{{employeeCode}} {{leaveTypeCode}} {{year}}: प्रारंभिक शेष {{openingBefore}} से {{openingAfter}}, उपलब्ध {{availableBefore}} से {{availableAfter}}',
    carrying: 'अग्रेनीत होने वाले अवकाश: {{carryForward}}। व्यपगत होने वाले अवकाश: {{lapse}}।',
    new: 'नया अभिलेख',
    none: 'कोई नहीं',
    yes: 'हाँ',
    no: 'नहीं',
    overwrite: 'दर्ज जानकारी बदलें',
  },
  remedies: {
    overwrite: 'इसे लागू करने के लिए "दर्ज जानकारी बदलें" चुनें।',
    year: '"वर्ष" शीर्षक का कॉलम जोड़ें।',
    column: 'कॉलमों के शीर्षक प्रारूप के अनुसार लिखें।',
    chooseOpening: 'उस संख्या वाले कॉलम रखें, और बाकी हटा दें।',
    records: 'आपके कर्मचारियों में',
    reassign: 'उन अधिकारी का कार्यभार किसी और को सौंपें।',
    redate: 'यह फ़ाइल सर्वर के संचालक से दर्ज कराएँ।',
  },
};
