import type { Sentences } from '../message';
import { gather } from '../topics';
import { book } from './book';
import { clerks } from './clerks';
import { credits } from './credits';
import { employees } from './employees';
import { holidays } from './holidays';
import { leaveTypes } from './leave-types';
import { openings } from './openings';
import { reading } from './reading';
import { values } from './values';

const topics = [reading, values, employees, leaveTypes, holidays, openings, credits, book, clerks];

export const hindi: Sentences = {
  faults: gather(topics, 'faults'),
  notes: gather(topics, 'notes'),
  fields: gather(topics, 'fields'),
  remedies: gather(topics, 'remedies'),
  tables: {
    employees: 'कर्मचारी',
    leave_types: 'अवकाश के प्रकार',
    holidays: 'छुट्टियाँ',
    openings: 'प्रारंभिक शेष',
    credits: 'अवकाश जमा',
    entries: 'सेवा पुस्तिका',
  },
  report: {
    sheet: 'शीट "{{sheet}}"',
    row: 'पंक्ति {{row}}',
    column: 'कॉलम {{column}}',
    value: 'मान "{{value}}"',
    counts: '{{added}} नए, {{changed}} में बदलाव, {{unchanged}} यथावत, {{removed}} हटे',
    carrying: 'अग्रेनीत होने वाले अवकाश: {{carryForward}}। व्यपगत होने वाले अवकाश: {{lapse}}।',
    added: 'नया अभिलेख',
    changed: 'बदला',
    removed: 'हटाया',
    table: 'तालिका',
    record: 'अभिलेख',
    change: 'बदलाव',
    field: 'विवरण',
    before: 'पहले',
    after: 'बाद में',
    effect: 'प्रभाव',
    none: 'कोई नहीं',
    yes: 'हाँ',
    no: 'नहीं',
    overwrite: 'दर्ज जानकारी बदलें',
  },
};
