// The lengths of the Name and Message schemas, for text that the OpenAPI validator does not see.
export const MAX_NAME_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 5000;
