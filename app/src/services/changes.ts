import { changes } from '@employee-records/core/replies';
import { json } from './http';

export const getChanges = (since?: string) => ({ url: '/changes', params: { since }, read: json(changes) });
