import type { conditions as english } from '../en/conditions';

export const conditions: typeof english = {
  names: {
    style: 'スタイル',
    skinType: '肌質',
    thickness: '指皮',
    season: '季節',
    humidityPct: '湿度',
    temperatureC: '気温',
    windKmh: '風速',
    dampRock: '湿った岩',
  },
  shortNames: {
    style: 'スタイル',
    skinType: '肌質',
    thickness: '指皮',
    season: '季節',
    humidityPct: '湿度',
    temperatureC: '気温',
    windKmh: '風速',
    dampRock: '湿った岩',
  },
  values: {
    style: { rock: '外岩', gym: 'ジム', comp: 'コンペ' },
    skinType: { dry: '乾き手', normal: '普通', sweaty: 'ぬめり手' },
    thickness: { 0: 'ごく薄い', 1: '薄い', 2: '標準', 3: '厚い', 4: 'ごく厚い' },
    season: { spring: '春', summer: '夏', autumn: '秋', winter: '冬' },
    dampRock: { false: 'いいえ', true: 'はい' },
  },
};
