package homebasis.accounts

import homebasis.database.Database
import homebasis.http.requireText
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
    private val passwordHasher: PasswordHasher,
    private val authenticator: PasswordAuthenticator,
    private val verificationSender: VerificationSender,
    private val verifications: MailVerifications,
    private val sessions: Sessions,
    private val rateLimiter: RateLimiter,
    private val mailer: Mailer,
) {
    @Post("/auth/password-reset")
    @RateLimitedByClient
    @Status(HttpStatus.ACCEPTED)
    fun requestReset(@Body bytes: ByteArray?) =
        verificationSender.sendToAccount(Purpose.PASSWORD_RESET, bytes.toJsonObject().requireEmail())

    @Post("/auth/password-reset/confirm")
    @RateLimitedByClient
    fun confirmReset(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val password = body.requireNewPassword()
        val verified = verifications.verifyProof(Purpose.PASSWORD_RESET, body.requireProof())
        val passwordHash = passwordHasher.hashPassword(password)
        return database.inTransaction { handle ->
            val user = verifications.consumeAccountProof(handle, verified)
            handle.setPassword(user.id, passwordHash)
            rateLimiter.resetQuota(handle, PASSWORD_FAILURES_PER_ADDRESS, user.email)
            sessions.endAllSessions(handle, user.id)
            sessions.startSession(handle, User(user.id, user.email, passwordHash)) ?: throw InvalidCodeException()
        }
    }

    @Post("/account/password")
    @RateLimitedByClient
    @Status(HttpStatus.NO_CONTENT)
    fun changePassword(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        val password = body.requireNewPassword("newPassword")
        val user = authenticator.reauthenticateUser(caller, body.requireText("currentPassword"), "currentPassword")
        val passwordHash = passwordHasher.hashPassword(password)
        // Sent first, so an SMTP outage prevents a change that the owner would not be notified of.
        mailer.sendMail(buildPasswordChangedMail(user.email, settings.publicUrl))
        database.inTransaction { handle ->
            val currentHash = handle.lockUser(user.id)?.passwordHash
            if (currentHash != user.passwordHash) throw WrongPasswordException("currentPassword")
            handle.setPassword(user.id, passwordHash)
            sessions.endOtherSessions(handle, caller)
        }
    }
}
