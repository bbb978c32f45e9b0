export type ShopRegistry = object;
