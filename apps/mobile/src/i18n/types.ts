/** The shape of `English` without its singular forms, which Chinese does not have. */
export type ChineseMessages<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};
