import * as wire from '@employee-records/core/office';
import { get, post } from '../calls';

export const pathOf = (code: string) => `leave-types/${encodeURIComponent(code)}`;

export const getLeaveTypes = () => get('leave-types', wire.leaveTypeList);
export const addLeaveType = post('leave-types', wire.formReply);
export const changeLeaveType = (code: string, change: object) => ({
  ...post(pathOf(code), wire.formReply)(change),
  method: 'PATCH' as const,
});
