import type { Role } from '@childcare/core/api/route.ts';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** Gets the screen's parameters as its props. They are strings, because they are part of the address. */
  component: ComponentType<never>;
  /** The deep link, such as `documents/:docId`. Other parameters go into the query string. */
  path: string;
  roles: readonly Role[];
  /** The screen shows its own offline and pending state. */
  hidesSyncBanner?: boolean;
}

export type ScreenTable = Record<string, ScreenDefinition>;
