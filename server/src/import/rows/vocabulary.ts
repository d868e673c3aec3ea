/**
 * The words that offices use in their sheets, in English and Hindi. To teach the import another spelling, add
 * it here. Case, spaces and punctuation never matter.
 */
import { list, pairs } from '@employee-records/core/typed-values';

/** A column's headings, the surest first. A later group counts only in a sheet that has none of an earlier one. */
export type Spellings = string[][];

const PERSON = `employee, employees, emp, staff, official, officer, officer/official, officer/employee,
  employee/officer, personnel, incumbent, teacher, government servant, govt servant`;
const PERSON_HI = 'कर्मचारी, कार्मिक, कर्मी, अधिकारी/कर्मचारी, शिक्षक, शासकीय सेवक, सरकारी सेवक';
const CODE = 'code, cd, id, id no, no, num, number';
const CODE_HI = 'कोड, आईडी, संख्या, सं, क्रमांक, नंबर, कोड संख्या';
const OFFICER = `reporting officer, reporting officer's, reporting manager, reporting authority, reports to, reporting to,
  controlling officer, supervisor, manager, leave approver`;
const OFFICER_HI = 'रिपोर्टिंग अधिकारी, प्रतिवेदक अधिकारी, नियंत्रक अधिकारी, नियंत्रण अधिकारी';
const SERVICE = 'service, govt service, government service';
const LEAVING = 'leaving, exit, separation';
const DATE_HI = 'तिथि, दिनांक, की तिथि, की तारीख, का दिनांक';

export const HEADINGS = {
  employeeCode: [
    [...pairs('employee, emp, staff, personnel', CODE), ...pairs(PERSON_HI, CODE_HI), 'ecode'],
    [
      ...pairs('ehrms, hrms, pmis, pis, manav sampada', `${CODE}, employee code, emp code`),
      ...pairs('मानव संपदा, मानव सम्पदा, ई-एचआरएमएस, एचआरएमएस', CODE_HI),
    ],
    list('code, code no, id, id no, unique id, badge id, कोड, कोड संख्या, आईडी'),
    ['employee'],
  ],
  personName: [
    [
      ...pairs(PERSON, 'name, full name'),
      ...pairs('name of, name of the', PERSON),
      ...list('full name, name in english, name english'),
    ],
    [...pairs(`${PERSON_HI}, अधिकारी`, 'नाम, का नाम'), ...list('नाम, पूरा नाम')],
  ],
  designation: [
    pairs(', present, current, employee', 'designation, designation name, desig, desgn, job title'),
    pairs(', वर्तमान', 'पदनाम, पद, पद का नाम, धारित पद'),
    list(
      'post, post name, post held, present post, name of post, name of the post, position, job position, rank',
    ),
  ],
  office: [
    [
      ...pairs(', present, current', 'office, office name, posting office, office of posting'),
      ...pairs('name of, name of the', 'office'),
    ],
    pairs(', वर्तमान', 'कार्यालय, कार्यालय का नाम, तैनाती कार्यालय'),
    [
      ...pairs(', present, current', 'place of posting, posting place, posting, posted at, place of work'),
      ...pairs('तैनाती, वर्तमान तैनाती, पदस्थापना, पदस्थापन, वर्तमान पदस्थापना', ', स्थल, स्थान, का स्थान'),
    ],
    list('branch, location, work location, workplace, station, current station, school, school name, शाखा'),
  ],
  department: [
    [
      ...pairs('department, dept, deptt, parent department', ', name'),
      ...pairs('name of, name of the', 'department, deptt'),
    ],
    list('विभाग, विभाग का नाम, मूल विभाग'),
  ],
  officerCode: [
    [
      ...pairs(OFFICER, `${CODE}, employee code, employee id, ehrms code`),
      ...pairs(OFFICER_HI, `${CODE_HI}, का कोड`),
    ],
    list(`${OFFICER}, ${OFFICER_HI}`),
  ],
  active: [
    list('is active, active/inactive, in service, सक्रिय, कार्यरत'),
    [...pairs(', employee, service, working', 'status'), ...list('स्थिति, सेवा स्थिति')],
  ],
  retired: [
    pairs(', is, has, whether', 'retired, left, left service, resigned, inactive, separated, superannuated'),
    pairs(', क्या', 'सेवानिवृत्त, निष्क्रिय'),
  ],
  joinedOn: [
    [
      ...pairs('date of', 'first appointment, initial appointment, first joining'),
      ...pairs('date of joining, date of joining in, date of entry into, date of entry in', SERVICE),
      ...pairs('प्रथम नियुक्ति, सेवा में प्रवेश, सेवा आरंभ', DATE_HI),
    ],
  ],
  leftOn: [
    [
      ...pairs('date of', `${LEAVING}, leaving service`),
      ...pairs(LEAVING, 'date'),
      ...list('last working day, last day of service, retired on, resigned on'),
      ...pairs('सेवा छोड़ने, सेवा समाप्ति', DATE_HI),
    ],
  ],
  previousCode: [list('previous employee code, पिछला कोड, पिछला कर्मचारी कोड')],

  typeCode: [list('leave code, leave type code, short name, abbreviation, कोड, अवकाश कोड')],
  typeName: [list('leave name, leave type name, leave type, नाम, अवकाश का नाम, अवकाश का प्रकार')],
  halfDay: [list('half day, allow half day, half day allowed, आधा दिन')],
  maximum: [list('maximum days per application, max days at a time, एक बार में अधिकतम दिन')],
  carriesForward: [list('carry forward, is carry forward, अग्रेनीत')],
  carryLimit: [list('carry forward limit, maximum carry forwarded leaves, अग्रेनीत सीमा')],
  credited: [list('credit frequency, credit period, how credited, जमा की अवधि')],
  usualCredit: [list('days per credit, days credited, जमा दिन')],
  entersBook: [list('enters service book, entered in service book, सेवा पुस्तिका में दर्ज')],
  hindiName: [list('hindi name, name in hindi, हिंदी नाम, हिन्दी नाम')],

  leaveType: [
    list(
      'leave type code, leave code, type of leave, kind of leave, nature of leave, अवकाश का प्रकार, अवकाश प्रकार',
    ),
    list('leave, leave name, type, अवकाश, छुट्टी का प्रकार'),
  ],
  year: [list('leave year, balance year, calendar year, वर्ष, साल, कैलेंडर वर्ष')],
  opening: [
    list(`opening balance, opening bal, op bal, ob, entitlement, new leaves allocated, प्रारंभिक शेष, प्रारम्भिक शेष,
      आरंभिक शेष, प्रारंभिक`),
    list('balance, leave balance, bal, leave at credit, शेष, अवकाश शेष, शेष अवकाश, अवशेष'),
  ],
  asOn: [list('as on date, as of, as at, balance date, स्थिति दिनांक, शेष की तिथि')],

  date: [
    list(
      'दिनांक, तारीख, तिथि, holiday date, credit date, date of credit, effective date, w.e.f., जमा की तारीख',
    ),
  ],
  creditDays: [list('no of days, number of days, days credited, credit, दिन, दिवस, दिनों की संख्या, जमा दिन')],
  orderNumber: [
    [...pairs('order, office order, sanction order, go', ', no, number'), ...pairs('आदेश', `, ${CODE_HI}`)],
  ],
  note: [list('notes, remarks, remark, टिप्पणी, अभ्युक्ति')],
  holidayName: [
    [
      ...pairs(', name of, name of the', 'holiday, holidays, festival, occasion'),
      ...list('holiday name, description'),
      ...pairs('छुट्टी, अवकाश, त्योहार, त्यौहार, पर्व, अवसर', ', का नाम'),
    ],
  ],

  section: [list('service book section, book section, खंड, खण्ड, भाग')],
  title: [list('entry, entry title, शीर्षक, प्रविष्टि'), list('particulars, description, विवरण')],
  fromDate: [
    list(`date from, from dt, form date, start date, starting date, period from, दिनांक से, से दिनांक, आरंभ तिथि,
      प्रारंभ तिथि, प्रारम्भ तिथि, आरंभ की तारीख`),
    list('from, start, since, w.e.f., with effect from, effective from, effective date, from year, से, कब से'),
    list('date, दिनांक, तारीख, तिथि'),
  ],
  toDate: [
    list('date to, to dt, end date, ending date, period to, दिनांक तक, तक दिनांक, समाप्ति तिथि, अंतिम तिथि'),
    list('to, end, till, until, up to, effective to, to year, तक, कब तक'),
  ],
} satisfies Record<string, Spellings>;

/** Simplified headings that were probably meant as a column, and must not be passed over. */
export const NEAR_MISSES: Record<string, RegExp> = {
  reporting_officer_code: /^rep.*(off|to$)|^officer(code)?$/,
  active: /^(is|in)?activ/,
  auth_subject: /^auth.*sub/,
  previous_code: /^prev.*code/,
  max_days_per_application: /^max.*(days?$|appl)/,
  carries_forward: /^carr.*(forward|over)$/,
  carry_limit: /^carr.*(limit|max)|^max.*carr/,
  counts_holidays: /^(count|includ|exclud).*holiday/,
  needs_balance: /^need.*bal/,
  charged_to: /^charge.*to$/,
};

const ENDS_SERVICE =
  /retir|retd|superann|reliev|leaving|left|exit|separat|resign|terminat|deceas|death|endofserv|serviceend|lastday|^ex(emp|staff)|^do[rls]$|निवृ|मुक्त|त्यागपत्र|मृत/;

/**
 * Simplified headings that may be a column, if their cells suit it. "Date of Joining" may be that of the present
 * office, and a date of retirement may be followed by an extension.
 */
export const MAY_BE: Record<string, RegExp> = {
  active: /(employ|job|current|present).*status|working$|serving$|inservice|onroll/,
  retired: ENDS_SERVICE,
  left_on: ENDS_SERVICE,
  joined_on: /join|appoint|^do[ja]$|नियुक्ति|कार्यग्रहण|कार्यभार/,
};

/** Other systems split a name over these columns. */
export const NAME_PARTS = [
  list('first name, employee first name, given name, प्रथम नाम'),
  list('middle name, employee middle name, मध्य नाम'),
  list('last name, employee last name, surname, family name, उपनाम, अंतिम नाम'),
];

export const SERIAL_HEADINGS = [
  ...pairs('s, sl, sr, ser, serial', 'no, n, number'),
  ...list('no, sl, sr, serial, क्र, क्रम, क्रमांक, क्र सं, क्रम सं, क्रम संख्या, स क्र'),
];

/** What a list of holidays may also have, and still be nothing else. */
export const HOLIDAY_EXTRAS = list(
  'day, days, weekday, day of week, day of the week, month, year, saka date, दिन, वार, माह, वर्ष, शक संवत',
);

/** Columns that may say whether the office is closed on a holiday. */
export const HOLIDAY_REMARKS = [
  ...pairs(', holiday', 'remark, remarks, note, notes, type, kind, category, nature, status'),
  ...pairs('type, kind, category, nature', 'of holiday'),
  ...pairs(', अवकाश का, छुट्टी का', 'प्रकार, श्रेणी, टिप्पणी, अभ्युक्ति, विशेष'),
];

/** These four lists are looked for among the words of headings and titles. */
export const PERIOD = list(
  'from, to, upto, till, start, end, period, duration, से, तक, अवधि, आरंभ, प्रारंभ, समाप्ति',
);
export const LEAVE = list('leave, leaves, अवकाश, छुट्टी, छुट्टियाँ');
export const LEAVE_TAKEN =
  list(`availed, availment, taken, used, utilised, utilized, consumed, enjoyed, spent, debited, absence, absent,
  applied, application, applications, leave sanctioned, sanctioned leave, leave granted, उपभोग, उपभुक्त, लिया, लिए,
  लिये, ली गई, स्वीकृत अवकाश, अवकाश स्वीकृति, अनुपस्थिति, आवेदन`);
export const LEAVE_IN_HAND = list(
  'credit, credits, credited, accrued, balance, balances, opening, entitlement, जमा, शेष, अवशेष',
);

/** Among the words of a heading, these mark a leave register, whose opening is only one of its figures. */
export const REGISTER_FIGURES = list(
  'accrued, credit, credited, availed, used, taken, debited, closing, balance, available, remaining, जमा, उपभोग, लिया गया, अंतिम शेष, अवशेष',
);

/** Beside a leave type in a heading, as in "EL (days)". The headings of `opening` may stand there too. */
export const BESIDE_A_TYPE = list(', opening, days, leave, leaves, दिन, अवकाश');

/** How a remark in brackets begins when it does not change a heading's meaning, as in "From (dd/mm/yyyy)". */
export const HEADING_HINTS =
  list(`dd, yyyy, yes, y/n, days, in days, required, optional, mandatory, if any, as on, as per,
  in capital, in block, in full, shri, s/shri, sh, smt, sarvashri, mr, श्री, सर्वश्री, हाँ, दिन`);

/** How such a remark begins without brackets. */
export const AS_ON = list('as on, as of, as at');

export const DITTO = list(
  'do, ditto, same as above, as above, वही, तदैव, तथैव, उपरोक्त, उपर्युक्त, उपरोक्तानुसार, यथोपरि, यथोक्त',
);
export const DITTO_MARKS = ['"', '""', "''", ',,', '〃', '”', '“', '„', '’’'];

/** How a cell begins when nobody holds the post. */
export const VACANT = [
  ...pairs(', post, lying, post lying, post is', 'vacant, vaccant, vacancy, unfilled'),
  ...pairs(', पद', 'रिक्त, खाली'),
].map((words) => words.trim());

/** These three lists are looked for among a cell's words. */
export const SIGNATURE = list(
  'sd/-, signature, signed, countersigned, prepared by, checked by, हस्ताक्षर, हस्ता, ह/-, ह०/-, ह0/-',
);
export const TOTAL = list('total, totals, subtotal, योग, महायोग, कुल');
export const CAPTION =
  list(`group, class, cadre, category, staff, officers, officials, posts, office, section,
  branch, division, wing, directorate, department, establishment, note, date, dated, place, page, copy to, contd,
  समूह, श्रेणी, वर्ग, संवर्ग, कार्यालय, अनुभाग, शाखा, विभाग, स्थापना, नोट, टिप्पणी, दिनांक, स्थान, पृष्ठ, प्रतिलिपि`);

/** Ways to number the columns under a header, besides 1, 2, 3. */
export const COLUMN_NUMBERINGS = ['i, ii, iii', 'a, b, c', 'क, ख, ग'].map(list);
