package homebasis.accounts

import homebasis.database.Database
import homebasis.http.requireText
import homebasis.http.toJsonObject
import homebasis.mail.Mailer
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Post
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller
@RateLimitedByClient
@ExecuteOn(TaskExecutors.BLOCKING)
class EmailChangeController(
    private val database: Database,
    private val authenticator: PasswordAuthenticator,
    private val verificationSender: VerificationSender,
    private val verifications: MailVerifications,
    private val mailer: Mailer,
) {
    @Post("/account/email")
    @Status(HttpStatus.ACCEPTED)
    fun requestEmailChange(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        val newEmail = body.requireEmail("newEmail")
        val user = authenticator.reauthenticateUser(caller, body.requireText("password"), "password")
        verificationSender.sendToNewAddress(VerificationRequest(Purpose.EMAIL_CHANGE, newEmail, user.id))
    }

    /** Requires a session of the requesting account, so that nobody can give their address to a stranger's account. */
    @Post("/account/email/confirm")
    @Status(HttpStatus.NO_CONTENT)
    fun confirmEmailChange(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?) {
        val verified = verifications.verifyProof(Purpose.EMAIL_CHANGE, bytes.toJsonObject().requireProof())
        if (verified.request.userId != caller.userId) throw InvalidCodeException()
        val newEmail = verified.request.email
        database.inTransaction { handle ->
            val user = verifications.consumeAccountProof(handle, verified)
            if (!handle.setEmail(user.id, newEmail)) throw InvalidCodeException()
            // Sent before the commit, so an SMTP outage rolls the change back. A rejected recipient does not, because
            // the old mailbox may no longer exist.
            mailer.sendMail(buildEmailChangedMail(user.email, newEmail))
        }
    }
}
