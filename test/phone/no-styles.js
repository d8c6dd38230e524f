// Metro compiles the style sheet; under Jest class names have no effect.
module.exports = {};
