import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  language: '言語',
  languages: { system: 'システム', en: 'English', ja: '日本語' },
  units: '単位',
  unitsNote: '単位を変えても、ブレンドは変わりません。',
  about: {
    title: 'このアプリについて',
    link: 'Chalkdialについて',
    version: 'バージョン %{version}',
    tagline: '今日の指皮と天気に合うチョークを。',
    privacyTitle: 'プライバシー',
    privacy:
      'アカウントも広告もトラッキングもありません。プリセットと設定は、この端末と端末のバックアップにだけ保存されます。',
    privacyWeather:
      '「天気」をタップすると、約1 km単位に丸めた現在地を一度だけOpen-Meteoに送ります。Open-Meteoのログには、IPアドレスとともに最長90日間残ることがあります。Chalkdialが位置情報を保存することはありません。',
    estimatesTitle: '評価と画像について',
    estimates:
      '評価、容量、パッケージ画像はChalkdial独自の推定とイラストで、メーカーのものではありません。ブレンドはあくまで出発点です。最後は自分の手の感覚で調整してください。',
    trademarksTitle: '商標',
    trademarks:
      'Black、V3、Zero.TT、Super.B、High Garage、BOOSTは東京粉末の製品で、各名称の権利は権利者に帰属します。Chalkdialは独立したアプリであり、メーカーとの提携や承認の関係はありません。',
    creditsTitle: 'クレジット',
    fonts:
      '書体はDM Sans、DM Mono、Zen Kaku Gothic New（SIL Open Font License 1.1）、アイコンはIonicons（MIT）とMaterial Design Icons（Apache 2.0）を使用しています。',
    weatherLicence: '気象データはCC BY 4.0で提供されています。',
  },
};
