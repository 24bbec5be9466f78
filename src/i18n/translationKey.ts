import type { en } from './en';

type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

type WithoutPluralSuffix<Path> = Path extends `${infer Base}_${'one' | 'other'}` ? Base : Path;

export type TranslationKey = WithoutPluralSuffix<LeafPath<typeof en>>;
