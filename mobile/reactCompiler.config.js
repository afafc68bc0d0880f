// For Metro, Jest and the browser preview alike.
module.exports = [
  'babel-plugin-react-compiler',
  {
    // Only what says 'use memo': compiling everything adds a tenth to the code, and speeds up no first drawing.
    compilationMode: 'annotation',
    // Otherwise a handler's `item.id` is read while drawing, when `item` may still be null.
    environment: { enableTreatFunctionDepsAsConditional: true },
  },
];
