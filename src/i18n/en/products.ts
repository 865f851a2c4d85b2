export const products = {
  title: 'Products',
  all: 'All',
  useInMixer: 'Use in Mixer',
  useProductInMixer: 'Use in Mixer: %{name}',
  pin: 'Pin %{name}',
  unpin: 'Unpin %{name}',
  pinHint: 'Pin two or more products to compare them.',
  bottle: 'Bottle',
  useCases: 'When to use it',
  views: { model: '3D', front: 'Front', back: 'Back' },
  viewLabels: { model: '3D model of %{name}', front: 'Front of %{name}', back: 'Back of %{name}' },
  modelHint: 'Drag to turn · pinch to zoom',
  modelUnavailable: '3D isn’t available on this phone',
  replacePin: {
    title: 'Replace a pin?',
    message:
      'You can compare four products at a time. Replace %{oldest}, your oldest pin, with %{name}?',
    confirm: 'Replace',
  },
  compare: {
    title: 'Compare',
    button: 'Compare %{count}',
    typeAndSize: 'Type and size',
    bestFor: 'Best for',
    tooFew: 'Pin at least two products to compare them.',
    onlyOne: 'Only %{name} is pinned.',
  },
  ratings: {
    title: 'Ratings',
    score: '%{label}: %{score} out of 5',
    legendLink: 'What they mean',
    legendTitle: 'What the ratings mean',
    names: {
      grip: 'Grip',
      longevity: 'Longevity',
      adaptability: 'Adaptability',
      activation: 'Activation',
    },
    definitions: {
      grip: 'How much friction it gives on first touch.',
      longevity: 'How long one application lasts.',
      adaptability: 'How evenly it works across conditions.',
      activation: 'How quickly it starts to work.',
    },
  },
  catalog: {
    black: {
      description:
        'A fine powder with mildly acidic hot-spring ingredients. The base the Mixer leans on as your skin gets thinner.',
      bestFor: 'Thin skin, dry days',
      useCases: 'Thin or worn-down fingertips\nDry days, on rock or indoors',
    },
    v3: {
      description: 'The base the Mixer leans on for thick or sweaty skin, and for damp rock.',
      bestFor: 'Thick or sweaty skin, damp rock',
      useCases: 'Thick skin\nSweaty hands, on rock or in the gym\nDamp rock from spring to autumn',
    },
    'zero-tt': {
      description:
        'The cold-weather additive. It joins your blend in winter, and takes a bigger share when the rock is damp too.',
      bestFor: 'Cold days, damp winter rock',
      useCases: 'Winter, or any cold day\nDamp rock in winter',
    },
    'super-b': {
      description: 'The additive the Mixer reaches for when your hands sweat or the wind picks up.',
      bestFor: 'Sweaty skin, wind',
      useCases: 'Sweaty hands, on rock or in the gym\nWindy days',
    },
    'high-garage': {
      description:
        'A liquid chalk for heavy air. Put it on your hands first, then chalk up as usual.',
      bestFor: 'Hot, humid days',
      useCases: 'Humid days\nHot days, together with BOOST',
    },
    boost: {
      description:
        'A small extra for the heat. Chalkdial treats it as a liquid: it goes on your hands, not in the bag.',
      bestFor: 'Hot days',
      useCases: 'Hot days, together with High Garage',
    },
  },
};
