package homebasis.accounts

import homebasis.database.Database
import homebasis.http.ApiException
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton

class WrongCredentialsException :
    ApiException(HttpStatus.UNAUTHORIZED, "wrong_credentials", "That email and password do not match.")

/** Verifies passwords. Every failure counts toward [PASSWORD_FAILURES_PER_ADDRESS]. */
@Singleton
class PasswordAuthenticator(
    private val database: Database,
    private val passwordHasher: PasswordHasher,
    private val verifications: MailVerifications,
    private val rateLimiter: RateLimiter,
) {
    fun authenticateUser(email: String, password: String): User {
        val user = database.withHandle { it.findUser(email) }
        if (checkPassword(email, password, user) && user != null) return user
        val signUpHashes = verifications.findSignUpPasswordHashes(email)
        if (signUpHashes.none { passwordHasher.verifyPassword(password, it) }) throw WrongCredentialsException()
        throw ApiException(HttpStatus.FORBIDDEN, "unconfirmed", "This email is not confirmed yet. Check your inbox.")
    }

    /** Verifies the password of a signed-in user. [field] is the request field that the error names. */
    fun reauthenticateUser(caller: Caller, password: String, field: String): User {
        val user = database.withHandle { it.findUser(caller.userId) } ?: throw UnauthorizedException()
        if (!checkPassword(user.email, password, user)) throw WrongPasswordException(field)
        return user
    }

    private fun checkPassword(email: String, password: String, user: User?): Boolean {
        rateLimiter.consumeQuota(PASSWORD_FAILURES_PER_ADDRESS, email)
        val isCorrect = passwordHasher.verifyPassword(password, user?.passwordHash)
        if (isCorrect) rateLimiter.releaseQuota(PASSWORD_FAILURES_PER_ADDRESS, email)
        return isCorrect
    }
}
