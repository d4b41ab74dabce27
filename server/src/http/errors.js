/** An expected refusal. `code` is stable; `extensions` are added to the problem JSON. */
export class HttpError extends Error {
  constructor(status, code, detail, extensions = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

export class BadRequestError extends HttpError {
  constructor(detail) {
    super(400, 'invalid_request', detail);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(detail) {
    super(401, 'unauthorized', detail);
  }
}

export class ForbiddenError extends HttpError {
  constructor(detail) {
    super(403, 'forbidden', detail);
  }
}

export class NotFoundError extends HttpError {
  constructor(detail) {
    super(404, 'not_found', detail);
  }
}

export class ConflictError extends HttpError {
  constructor(code, detail, extensions) {
    super(409, code, detail, extensions);
  }
}

/** The request is well-formed but breaks a rule that the schema cannot express. */
export class UnprocessableError extends HttpError {
  constructor(code, detail, extensions) {
    super(422, code, detail, extensions);
  }
}

export class UnavailableError extends HttpError {
  constructor(code, detail) {
    super(503, code, detail);
  }
}
