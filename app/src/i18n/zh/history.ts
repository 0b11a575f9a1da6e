import type { history as english } from '../en/history';

export const history: typeof english = {
  period: '时间范围',
  lastDays: (days) => `${days} 天`,
  average: (amount) => `日均 ${amount}`,
  nothingLogged: '没有记录',
  chart: (name, values) => `每日${name}：${values}`,
  days: '每日记录',
  chartNote: '平均值只计有记录的日子。虚线是当天的目标。',
  kcalMet: '热量已达标',
  waterMet: '饮水已达标',
  emptyTitle: '还没有记录',
  emptyMessage: '记录过餐食或饮品的日子都会显示在这里。',
  goToToday: '前往今天',
  goToDate: '前往某一天',
  open: '打开',
};
