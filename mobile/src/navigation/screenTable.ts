import type { ComponentType } from 'react';

/** A screen receives its route parameters as props. */
export interface ScreenDefinition<Params> {
  /** The URL pattern, without a leading slash. Other parameters go into the query string. */
  path: string;
  /** The browser tab's title. */
  title: string;
  /** By default a screen needs a signed-in user. */
  access?: 'public' | 'signedOut';
  /** Makes the screen reachable while signed out: it shows sign-in, under this heading, first. */
  signInHeading?: string;
  component: ComponentType<[Params] extends [undefined] ? object : NonNullable<Params>>;
}

/** The screens of one area, by route name. */
export type ScreenTable<Routes> = { [Name in keyof Routes]: ScreenDefinition<Routes[Name]> };
