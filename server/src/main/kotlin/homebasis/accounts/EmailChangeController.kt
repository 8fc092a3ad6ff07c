package homebasis.accounts

import homebasis.database.Database
import homebasis.http.text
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
@CountsAsAttempt
@ExecuteOn(TaskExecutors.BLOCKING)
class EmailChangeController(
    private val database: Database,
    private val passwordChecks: PasswordChecks,
    private val requests: ProofRequests,
    private val proofs: MailProofs,
    private val mailer: Mailer,
) {
    @Post("/account/email")
    @Status(HttpStatus.ACCEPTED)
    fun request(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        val newEmail = body.email("newEmail")
        val user = passwordChecks.confirm(caller, body.text("password"), "password")
        requests.forFreeAddress(Attempt(Purpose.EMAIL_CHANGE, newEmail, user.id))
    }

    @Post("/auth/email-change/confirm")
    @Status(HttpStatus.NO_CONTENT)
    fun confirm(@Body bytes: ByteArray?) {
        val proven = proofs.check(Purpose.EMAIL_CHANGE, bytes.toJsonObject().proof())
        val newEmail = proven.attempt.email
        database.transaction { sql ->
            val user = proofs.useUpForAccount(sql, proven)
            if (sql.findUser(newEmail) != null) throw badCode()
            sql.setEmail(user.id, newEmail)
            // Before the commit, so that no address changes without the old one being told. If that mailbox no longer
            // exists, which may be the very reason for the change, there is nobody to tell.
            mailer.send(emailChangedMail(user.email, newEmail))
        }
    }
}
