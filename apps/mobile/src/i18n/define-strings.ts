interface StringTree {
  [key: string]: string | StringTree;
}

type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : Translation<Tree[Key]>;
};

interface Strings<English> {
  en: English;
  ja: NoInfer<Translation<English>>;
}

/** Makes the compiler check that `ja` has exactly the keys of `en`. */
export function defineStrings<const English extends StringTree>(
  strings: Strings<English>,
): Strings<English> {
  return strings;
}
