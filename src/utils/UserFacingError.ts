/** An expected failure whose `message` is catalogue text, written for the user. */
export class UserFacingError extends Error {
    override name = 'UserFacingError';
}
