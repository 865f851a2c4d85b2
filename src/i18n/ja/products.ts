import type { products as english } from '../en/products';

export const products: typeof english = {
  title: '製品',
  all: 'すべて',
  useInMixer: 'ミキサーで使う',
  useProductInMixer: 'ミキサーで使う：%{name}',
  pin: '%{name}をピン留め',
  unpin: '%{name}のピンを外す',
  pinHint: '2つ以上ピン留めすると比較できます。',
  bottle: 'ボトル',
  useCases: 'こんなときに',
  views: { model: '3D', front: '表', back: '裏' },
  viewLabels: { model: '%{name}の3Dモデル', front: '%{name}の表面', back: '%{name}の裏面' },
  modelHint: 'ドラッグで回転・ピンチで拡大',
  modelUnavailable: 'この端末では3Dを表示できません',
  replacePin: {
    title: 'ピンを入れ替えますか？',
    message:
      '一度に比較できるのは4つまでです。いちばん古いピンの%{oldest}を外して、%{name}をピン留めします。',
    confirm: '入れ替える',
  },
  compare: {
    title: '比較',
    button: '%{count}つを比較',
    typeAndSize: '種類と容量',
    bestFor: 'おすすめの場面',
    tooFew: '比較するには、\n2つ以上ピン留めしてください。',
    onlyOne: 'ピン留めされているのは%{name}だけです。',
  },
  ratings: {
    title: '評価',
    score: '%{label}：5段階中%{score}',
    legendLink: '評価の見方',
    legendTitle: '評価の見方',
    names: {
      grip: 'フリクション',
      longevity: '持続性',
      adaptability: '対応力',
      activation: '即効性',
    },
    definitions: {
      grip: 'ホールドに触れた瞬間の止まりのよさ。',
      longevity: '一度つけてから効き目が続く長さ。',
      adaptability: 'コンディションが変わっても安定して効くかどうか。',
      activation: 'つけてから効き始めるまでの早さ。',
    },
  },
  catalog: {
    black: {
      description:
        '弱酸性の温泉成分を含む、きめの細かいパウダー。指皮が薄いときほど、このベースの割合が増えます。',
      bestFor: '薄い指皮、乾いた日',
      useCases: '指皮が薄い、減ってきたとき\n空気が乾いた日の外岩やジム',
    },
    v3: {
      description: '指皮が厚いとき、手がぬめるとき、岩が湿っているときに頼りになるベースです。',
      bestFor: '厚い指皮、ぬめり手、湿った岩',
      useCases: '指皮が厚いとき\n外岩やジムで手がぬめるとき\n春から秋の湿った岩',
    },
    'zero-tt': {
      description:
        '寒い日のための添加剤。冬のブレンドに加わり、岩が湿っているとさらに割合が増えます。',
      bestFor: '寒い日、冬の湿った岩',
      useCases: '冬や冷え込んだ日\n冬の湿った岩',
    },
    'super-b': {
      description: '手がぬめるときや風が強い日に、ブレンドに加える添加剤です。',
      bestFor: 'ぬめり手、風の強い日',
      useCases: '外岩やジムで手がぬめるとき\n風の強い日',
    },
    'high-garage': {
      description:
        '蒸し暑い日のための液体チョーク。先に手に塗ってから、いつもどおりチョークアップします。',
      bestFor: '蒸し暑い日',
      useCases: '湿度の高い日\n暑い日に、BOOSTと一緒に',
    },
    boost: {
      description:
        '暑い日に少しだけ足す添加剤。Chalkdialでは液体として扱うので、バッグには入れず手に塗ります。',
      bestFor: '暑い日',
      useCases: '暑い日に、High Garageと一緒に',
    },
  },
};
