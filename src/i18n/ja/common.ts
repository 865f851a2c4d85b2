import type { common as english } from '../en/common';

export const common: typeof english = {
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  tryAgain: 'もう一度試す',
  listSeparator: '、',
  segmentPosition: '/',
  kind: { base: 'ベース', additive: '添加剤' },
  productDisabled: 'オフ',
  writeFailed: '変更を保存できませんでした。再起動すると元に戻ることがあります。',
  linkFailed: 'この端末では開けませんでした。',
  crashTitle: '問題が発生しました',
  crashMessage: 'プリセットと設定は端末に残っています。',
  sheetGrabber: 'シートのハンドル',
};
