import { holidayList, holidayReply } from '@employee-records/core/office';
import { get, post } from '../calls';

export const getHolidays = (year: number) => get('holidays', holidayList, { year });
export const changeHoliday = post('holidays', holidayReply);
