package homebasis.accounts

import homebasis.database.Database
import homebasis.http.Refusal
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton

fun wrongCredentials(): Refusal =
    Refusal(HttpStatus.UNAUTHORIZED, "wrong_credentials", "That email and password do not match.")

/** Wherever a password is tried, a wrong one counts against the address. */
@Singleton
class PasswordChecks(
    private val database: Database,
    private val passwords: Passwords,
    private val proofs: MailProofs,
    private val rateLimits: RateLimits,
) {
    fun identify(email: String, password: String): User {
        val user = database.connect { it.findUser(email) }
        if (matches(email, password, user) && user != null) return user
        if (proofs.signUpPasswordHashes(email).none { passwords.matches(password, it) }) throw wrongCredentials()
        throw Refusal(HttpStatus.FORBIDDEN, "unconfirmed", "This email is not confirmed yet. Check your inbox.")
    }

    /** Has a signed-in user show that it is really them. */
    fun confirm(caller: Caller, password: String, field: String): User {
        val user = database.connect { it.findUser(caller.userId) } ?: throw unauthorized()
        if (!matches(user.email, password, user)) throw wrongPassword(field)
        return user
    }

    private fun matches(email: String, password: String, user: User?): Boolean {
        rateLimits.spend(PASSWORD_TRIES_FOR_ADDRESS, email)
        val right = passwords.matches(password, user?.passwordHash)
        if (right) rateLimits.refund(PASSWORD_TRIES_FOR_ADDRESS, email)
        return right
    }
}
