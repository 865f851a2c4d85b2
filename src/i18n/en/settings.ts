export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: { system: 'System', en: 'English', ja: '日本語' },
  units: 'Units',
  unitsNote: 'Units change what you read, never your blend.',
  about: {
    title: 'About',
    link: 'About Chalkdial',
    version: 'Version %{version}',
    tagline: 'The right chalk for today’s skin and weather.',
    privacyTitle: 'Privacy',
    privacy:
      'No account, no ads, no tracking. Your presets and settings stay on this phone and in its own backups.',
    privacyWeather:
      'When you tap Weather, your position is rounded to about 1 km and sent once to Open-Meteo, which may keep it with your IP address in its logs for 90 days. Chalkdial never stores it.',
    estimatesTitle: 'Estimates',
    estimates:
      'Ratings, sizes and pack images are Chalkdial’s own estimates and illustrations, not the maker’s. A blend is a starting point: trust your hands.',
    trademarksTitle: 'Trademarks',
    trademarks:
      'Black, V3, Zero.TT, Super.B, High Garage and BOOST are products of Tokyo Powder Industries, and their names belong to their owner. Chalkdial is independent, and is not affiliated with or endorsed by the maker.',
    creditsTitle: 'Credits',
    fonts:
      'Set in DM Sans, DM Mono and Zen Kaku Gothic New (SIL Open Font License 1.1). Icons are from Ionicons (MIT) and Material Design Icons (Apache 2.0).',
    weatherLicence: 'Weather data is licensed under CC BY 4.0.',
  },
};
