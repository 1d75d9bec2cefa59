import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const postList: ChineseMessages<typeof en.postList> = {
  searchTitle: '搜索',
  searchPlaceholder: {
    all: '搜工作、房子、二手',
    job: '搜索：炒锅、企台、打包',
    rental: '搜索：单间、两房、近地铁',
    item: '搜索二手',
    help: '搜索问题',
  },
  queryTooLong: '最多搜索 {{count}} 个字，请少写几个词。',
  all: '全部',
  section: '板块',
  recentSearches: '最近搜索',
  clearRecentSearches: '清除最近搜索',
  wholeCity: '{{city}} · 全城',
  filters: {
    title: '筛选',
    openWithCount: '筛选，已选 {{count}} 项',
    city: '城市',
    district: '地区',
    anyDistrict: '全城',
    allDistricts: '全部 {{count}} 个地区',
    listingType: '只看',
    employment: '工时',
    priceUnit: '计价单位',
    minPrice: '最低',
    maxPrice: '最高',
    maxBelowMin: '最高金额不能低于最低金额。',
    reset: '重置',
    apply: '查看结果',
  },
  empty: {
    title: '{{city}}还没有这类信息',
    description: '发布免费，一分钟就好。',
    noQueryMatch: '没找到“{{query}}”',
    noFilterMatch: '没有符合条件的信息',
    noMatchHint: '少写几个词，或换个地区试试。',
    clearFilters: '清除筛选',
  },
};
