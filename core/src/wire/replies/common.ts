import * as z from 'zod';
import { STATUSES } from '../../vocabulary';

export const id = z.string().meta({ format: 'uuid' });
export const date = z.string().meta({ format: 'date' });
export const timestamp = z.string().meta({ format: 'date-time' });
export const text = z.string();
export const days = z.number();
export const count = z.int();
export const status = z.enum(STATUSES);

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: count, nextCursor: text.nullable() });

export const problem = z.looseObject({ status: count, code: text, detail: text });

export interface Page<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}
