import * as wire from '@employee-records/core/office';
import { get, post } from '../calls';

export const giveCredit = post('credits', wire.creditReply);
export const withdrawOrder = post('credits/withdraw', wire.withdrawReply);
export const getOrders = (query: { year: number; employeeId?: string }) =>
  get('credits', wire.ordersReply, query);
export const getCreditsToDo = () => get('credits/to-do', wire.creditsToDo);
export const getExcessCredits = (id: string) => get(`people/${id}/excess-credits`, wire.excessCredits);
export const reduceCredit = (id: string) => post(`people/${id}/reduce-credit`, wire.withdrawReply);
