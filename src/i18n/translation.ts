/** The Japanese counterpart of English messages `T`. Japanese has no singular (`_one`) forms. */
export type Translation<T> = {
  [Key in keyof T as Key extends `${string}_one` ? never : Key]: T[Key] extends string
    ? string
    : Translation<T[Key]>;
};
