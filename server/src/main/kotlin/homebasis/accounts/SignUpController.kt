package homebasis.accounts

import homebasis.database.Database
import homebasis.http.requireText
import homebasis.http.toJsonObject
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Post
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller("/auth/sign-up")
@RateLimitedByClient
@ExecuteOn(TaskExecutors.BLOCKING)
class SignUpController(
    private val database: Database,
    private val passwordHasher: PasswordHasher,
    private val verificationSender: VerificationSender,
    private val verifications: MailVerifications,
    private val sessions: Sessions,
) {
    @Post
    @Status(HttpStatus.ACCEPTED)
    fun requestSignUp(@Body bytes: ByteArray?) {
        val body = bytes.toJsonObject()
        val email = body.requireEmail()
        val passwordHash = passwordHasher.hashPassword(body.requireNewPassword())
        verificationSender.sendToNewAddress(VerificationRequest(Purpose.SIGN_UP, email, passwordHash = passwordHash))
    }

    /**
     * The account gets the password in this request, so a stranger's sign-up request cannot set it even if that mail's
     * code is used. It must match one of the sign-up requests, which catches typing errors.
     */
    @Post("/confirm")
    fun confirmSignUp(@Body bytes: ByteArray?): Tokens {
        val body = bytes.toJsonObject()
        val password = body.requireText("password")
        val verified = verifications.verifyProof(Purpose.SIGN_UP, body.requireProof())
        val email = verified.request.email
        val candidates = setOfNotNull(verified.request.passwordHash) + verifications.findSignUpPasswordHashes(email)
        val passwordHash =
            candidates.find { passwordHasher.verifyPassword(password, it) } ?: throw WrongPasswordException("password")
        return database.inTransaction { handle ->
            verifications.consumeProof(handle, verified)
            handle.createUser(email, passwordHash)?.let { sessions.startSession(handle, it) }
                ?: throw InvalidCodeException()
        }
    }
}
