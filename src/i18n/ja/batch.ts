import type { batch as english } from '../en/batch';

export const batch: typeof english = {
  title: '計量する',
  weight: '作る量（グラム）',
  decrease: '量を減らす',
  increase: '量を増やす',
  inTheBag: 'チョークバッグへ',
  add: '加える量',
  scaleReads: 'はかりの表示',
  portion: '%{name}：%{grams} g加えると、はかりの表示は%{total} g',
  onHands: '先に手に塗る',
  keepOut: 'バッグには入れない',
  noPowder: 'このブレンドには粉末がないため、\n計量は不要です。',
  errors: {
    empty: '量を入力してください。%{grams} gで表示中。',
    notANumber: '80や12.5のように入力してください。%{grams} gで表示中。',
    outOfRange: '10〜1,000 gで入力してください。%{grams} gで表示中。',
  },
};
