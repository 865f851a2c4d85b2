export const conditions = {
  names: {
    style: 'Style',
    skinType: 'Skin',
    thickness: 'Thickness',
    season: 'Season',
    humidityPct: 'Humidity',
    temperatureC: 'Temperature',
    windKmh: 'Wind',
    dampRock: 'Damp rock',
  },
  shortNames: {
    style: 'Style',
    skinType: 'Skin',
    thickness: 'Thickness',
    season: 'Season',
    humidityPct: 'Humidity',
    temperatureC: 'Temp',
    windKmh: 'Wind',
    dampRock: 'Damp',
  },
  values: {
    style: { rock: 'Rock', gym: 'Gym', comp: 'Comp' },
    skinType: { dry: 'Dry', normal: 'Normal', sweaty: 'Sweaty' },
    thickness: { 0: 'Very thin', 1: 'Thin', 2: 'Medium', 3: 'Thick', 4: 'Very thick' },
    season: { spring: 'Spring', summer: 'Summer', autumn: 'Autumn', winter: 'Winter' },
    dampRock: { false: 'No', true: 'Yes' },
  },
};
