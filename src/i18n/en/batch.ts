export const batch = {
  title: 'Weigh it out',
  weight: 'Batch weight in grams',
  decrease: 'Smaller batch',
  increase: 'Larger batch',
  inTheBag: 'In the bag',
  add: 'Add',
  scaleReads: 'Scale reads',
  portion: '%{name}: add %{grams} g, the scale reads %{total} g',
  onHands: 'On your hands first',
  keepOut: 'Keep out of the bag',
  noPowder: 'Nothing to weigh: this blend has no powder in it.',
  errors: {
    empty: 'Enter a weight. Showing %{grams} g.',
    notANumber: 'Enter a number, like 80 or 12.5. Showing %{grams} g.',
    outOfRange: 'Enter 10 to 1,000 g. Showing %{grams} g.',
  },
};
