// Mocks of the native media libraries.
