package homebasis.accounts

import homebasis.database.Database
import homebasis.http.text
import homebasis.http.toJsonObject
import homebasis.mail.Mailer
import homebasis.settings.Settings
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Post
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller
@ExecuteOn(TaskExecutors.BLOCKING)
class PasswordController(
    private val settings: Settings,
    private val database: Database,
    private val passwords: Passwords,
    private val passwordChecks: PasswordChecks,
    private val requests: ProofRequests,
    private val proofs: MailProofs,
    private val sessions: Sessions,
    private val rateLimits: RateLimits,
    private val mailer: Mailer,
) {
    @Post("/auth/password-reset")
    @CountsAsAttempt
    @Status(HttpStatus.ACCEPTED)
    fun requestReset(@Body bytes: ByteArray?) = requests.forAccount(Purpose.PASSWORD_RESET, bytes.toJsonObject().email())

    @Post("/auth/password-reset/confirm")
    @CountsAsAttempt
    fun confirmReset(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val password = body.newPassword()
        val proven = proofs.check(Purpose.PASSWORD_RESET, body.proof())
        val passwordHash = passwords.hash(password)
        rateLimits.reset(PASSWORD_TRIES_FOR_ADDRESS, proven.attempt.email)
        return database.transaction { sql ->
            val user = proofs.useUpForAccount(sql, proven)
            sql.setPassword(user.id, passwordHash)
            sessions.endAll(sql, user.id)
            sessions.start(sql, User(user.id, user.email, passwordHash)) ?: throw badCode()
        }
    }

    @Post("/account/password")
    @CountsAsAttempt
    @Status(HttpStatus.NO_CONTENT)
    fun change(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        val password = body.newPassword("newPassword")
        val user = passwordChecks.confirm(caller, body.text("currentPassword"), "currentPassword")
        val passwordHash = passwords.hash(password)
        // The mail goes first, so that no password changes without the owner being told.
        mailer.send(passwordChangedMail(user.email, settings.publicUrl))
        database.transaction { sql ->
            if (sql.lockUser(user.id)?.passwordHash != user.passwordHash) throw wrongPassword("currentPassword")
            sql.setPassword(user.id, passwordHash)
            sessions.endOthers(sql, caller)
        }
    }
}
