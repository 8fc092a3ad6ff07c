module.exports = jest.requireActual('react-native-pdf-renderer/dist/mock');
