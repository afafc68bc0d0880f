const Gradient = ({ colors }) => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
    }}
  />
);

export default Gradient;
