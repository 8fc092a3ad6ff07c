package homebasis.accounts

import homebasis.database.Database
import homebasis.http.text
import homebasis.http.toJsonObject
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Post
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller("/auth/sign-up")
@CountsAsAttempt
@ExecuteOn(TaskExecutors.BLOCKING)
class SignUpController(
    private val database: Database,
    private val passwords: Passwords,
    private val requests: ProofRequests,
    private val proofs: MailProofs,
    private val sessions: Sessions,
) {
    @Post
    @Status(HttpStatus.ACCEPTED)
    fun request(@Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        requests.forFreeAddress(Attempt(Purpose.SIGN_UP, body.email(), null, passwords.hash(body.newPassword())))
    }

    /**
     * The account gets the password that is typed here, so a stranger's attempt gains nothing even if its mail is the one
     * answered. It must be the password of one of the attempts, which catches a slip of the finger.
     */
    @Post("/confirm")
    fun confirm(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val password = body.text("password")
        val proven = proofs.check(Purpose.SIGN_UP, body.proof())
        val email = proven.attempt.email
        val candidates = setOfNotNull(proven.attempt.passwordHash) + proofs.signUpPasswordHashes(email)
        val passwordHash = candidates.find { passwords.matches(password, it) } ?: throw wrongPassword("password")
        return database.transaction { sql ->
            proofs.useUp(sql, proven)
            sql.createUser(email, passwordHash)?.let { sessions.start(sql, it) } ?: throw badCode()
        }
    }
}
