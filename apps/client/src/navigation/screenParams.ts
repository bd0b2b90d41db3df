import type { screens } from '../features/screens';

export type ScreenName = keyof typeof screens;

type PropsOf<Component> = Component extends (props: infer Props) => unknown
  ? unknown extends Props
    ? object
    : Props
  : never;

export type ScreenParams<Name extends ScreenName> = PropsOf<(typeof screens)[Name]['component']>;

/** A screen's name, then its parameters unless all are optional. */
export type ScreenTarget = {
  [Name in ScreenName]: object extends ScreenParams<Name>
    ? [name: Name, params?: ScreenParams<Name>]
    : [name: Name, params: ScreenParams<Name>];
}[ScreenName];
