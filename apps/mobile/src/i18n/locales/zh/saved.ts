import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const saved: ChineseMessages<typeof en.saved> = {
  title: '收藏',
  empty: {
    title: '还没有收藏',
    description: '看到合适的信息，点爱心就能留在这里。保存搜索后，有几条新信息一看就知道。',
    action: '去搜一搜',
  },
  posts: {
    title: '收藏的信息',
    hint: '看到合适的信息，点爱心就能留在这里。',
    save: '收藏',
    remove: '取消收藏',
    saved: '已收藏',
    removed: '已取消收藏',
    ended: '已失效',
    limitReached: '最多收藏 {{count}} 条信息，请先到“收藏”里删除。',
  },
  searches: {
    title: '保存的搜索',
    hint: '搜索或筛选后点“保存这个搜索”，有几条新信息一看就知道。',
    save: '保存这个搜索',
    saved: '已保存搜索',
    savedHint: '已保存，有新信息会在“收藏”里标出。',
    remove: '删除搜索：{{title}}',
    removed: '已删除搜索',
    cityChanged: '已切换到{{city}}',
    allCategories: '全部信息',
    newCount_other: '新增 {{count}} 条',
    newCountOverflow: '新增 {{count}}+ 条',
    limitReached: '最多保存 {{count}} 个搜索，请先到“收藏”里删除。',
  },
  priceRange: {
    between: '{{min}}–{{max}}',
    from: '{{min}}以上',
    upTo: '{{max}}以内',
  },
};
