package homebasis.accounts

import homebasis.database.Database
import homebasis.http.text
import homebasis.http.toJsonObject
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
class SessionController(
    private val database: Database,
    private val passwordChecks: PasswordChecks,
    private val requests: ProofRequests,
    private val proofs: MailProofs,
    private val sessions: Sessions,
) {
    @Post("/auth/sign-in")
    @CountsAsAttempt
    fun signIn(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val user = passwordChecks.identify(body.email(), body.text("password"))
        return database.connect { sessions.start(it, user) } ?: throw wrongCredentials()
    }

    @Post("/auth/magic-link")
    @CountsAsAttempt
    @Status(HttpStatus.ACCEPTED)
    fun requestMagicLink(@Body bytes: ByteArray?) = requests.forAccount(Purpose.MAGIC_LINK, bytes.toJsonObject().email())

    @Post("/auth/magic-link/confirm")
    @CountsAsAttempt
    fun confirmMagicLink(@Body bytes: ByteArray?): Tokens {
        val proven = proofs.check(Purpose.MAGIC_LINK, bytes.toJsonObject().proof())
        return database.transaction { sql -> sessions.start(sql, proofs.useUpForAccount(sql, proven)) ?: throw badCode() }
    }

    @Post("/auth/refresh")
    fun refresh(@Body bytes: ByteArray?): Tokens = sessions.refresh(bytes.toJsonObject().text("refreshToken"))

    @Post("/auth/sign-out")
    @Status(HttpStatus.NO_CONTENT)
    fun signOut(@Body bytes: ByteArray?) = sessions.end(bytes.toJsonObject().text("refreshToken"))

    @Post("/account/sign-out-others")
    @Status(HttpStatus.NO_CONTENT)
    fun signOutOthers(@RequestAttribute(CALLER) caller: Caller) = database.connect { sessions.endOthers(it, caller) }
}
