module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
};
