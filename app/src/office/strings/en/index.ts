import { balances } from './balances';
import { book } from './book';
import { codes } from './codes';
import { credits } from './credits';
import { desk } from './desk';
import { holidays } from './holidays';
import { leave } from './leave';
import { leaveTypes } from './leaveTypes';
import { people } from './people';
import { upload } from './upload';

export const en = {
  ...desk,
  ...people,
  ...codes,
  ...leave,
  ...credits,
  ...upload,
  ...book,
  ...balances,
  ...leaveTypes,
  ...holidays,
};
