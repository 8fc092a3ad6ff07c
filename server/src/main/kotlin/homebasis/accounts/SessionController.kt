package homebasis.accounts

import homebasis.database.Database
import homebasis.http.requireText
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
    private val authenticator: PasswordAuthenticator,
    private val verificationSender: VerificationSender,
    private val verifications: MailVerifications,
    private val sessions: Sessions,
) {
    @Post("/auth/sign-in")
    @RateLimitedByClient
    fun signIn(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val user = authenticator.authenticateUser(body.requireEmail(), body.requireText("password"))
        return database.withHandle { sessions.startSession(it, user) } ?: throw WrongCredentialsException()
    }

    @Post("/auth/magic-link")
    @RateLimitedByClient
    @Status(HttpStatus.ACCEPTED)
    fun requestMagicLink(@Body bytes: ByteArray?) =
        verificationSender.sendToAccount(Purpose.MAGIC_LINK, bytes.toJsonObject().requireEmail())

    @Post("/auth/magic-link/confirm")
    @RateLimitedByClient
    fun confirmMagicLink(@Body bytes: ByteArray?): Tokens {
        val verified = verifications.verifyProof(Purpose.MAGIC_LINK, bytes.toJsonObject().requireProof())
        return database.inTransaction { handle ->
            sessions.startSession(handle, verifications.consumeAccountProof(handle, verified))
                ?: throw InvalidCodeException()
        }
    }

    @Post("/auth/refresh")
    fun refreshSession(@Body bytes: ByteArray?): Tokens =
        sessions.refreshSession(bytes.toJsonObject().requireText("refreshToken"))

    @Post("/auth/sign-out")
    @Status(HttpStatus.NO_CONTENT)
    fun signOut(@Body bytes: ByteArray?) = sessions.endSession(bytes.toJsonObject().requireText("refreshToken"))

    @Post("/account/sign-out-others")
    @Status(HttpStatus.NO_CONTENT)
    fun signOutOthers(@RequestAttribute(CALLER) caller: Caller) =
        database.withHandle { sessions.endOtherSessions(it, caller) }
}
