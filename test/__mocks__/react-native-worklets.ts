module.exports = jest.requireActual('react-native-worklets/lib/module/mock');
