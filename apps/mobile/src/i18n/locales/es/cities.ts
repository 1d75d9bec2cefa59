import type * as en from '../en';

export const cities: typeof en.cities = {};
