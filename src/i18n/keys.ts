import type { MESSAGES as ENGLISH_MESSAGES } from './locales/en';

type Message = string | { other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of each English message. A set of plural forms is one message. */
export type MessageKey = KeyPaths<typeof ENGLISH_MESSAGES>;

/** Placeholder values. Numbers are formatted for the locale, and `count` selects a plural form. */
type MessageValues = Readonly<Record<string, string | number>>;

export type Translate = (key: MessageKey, values?: MessageValues) => string;
