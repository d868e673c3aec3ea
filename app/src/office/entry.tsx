import type { ComponentType } from 'react';

/** The office desk is for browsers alone, so a phone's bundle holds none of it. */
export const OfficeScreen: ComponentType | null = null;
