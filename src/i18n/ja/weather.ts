import type { weather as english } from '../en/weather';

export const weather: typeof english = {
  button: '天気',
  title: '現在地の天気',
  locating: '現在地の天気を調べています…',
  updated: '%{time}時点・条件に反映しました',
  rain: '降水量',
  dewPoint: '露点',
  condensation: '露点に近く、岩が結露するかもしれません。',
  dampRockSet: '雨のため「湿った岩」をオンにしました。',
  clamped: '%{name}は範囲外のため、%{value}にしました。',
  notStored: '位置情報は保存されません。',
  attribution: '気象データ：Open-Meteo.com',
  undo: '元に戻す',
  undoCountdown: '元に戻す、残り%{seconds}秒',
  applied: '天気を反映しました',
  unchanged: '条件は変更されていません。',
  openSettings: '設定を開く',
  failures: {
    locationOff: '位置情報がオフです。\n条件は手動で設定してください',
    offline: '接続がありません',
    unavailable: '天気を取得できません。\nもう一度お試しください',
  },
};
