package homebasis.accounts

import homebasis.database.Database
import homebasis.database.selectList
import homebasis.http.ApiException
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.security.SecureRandom
import java.sql.ResultSet
import java.util.HexFormat
import java.util.UUID

const val VERIFICATION_LIFETIME_MINUTES = 10
private const val TOKEN_BYTES = 24
private const val CODE_DIGITS = 8
private const val IS_ACTIVE = "expires_at > now() AND failed_attempts < 5"

/** A pending operation on [email]. It takes effect when the mailed code or link is submitted. */
class VerificationRequest(
    val purpose: Purpose,
    val email: String,
    val userId: UUID? = null,
    val passwordHash: String? = null,
)

class IssuedProof(val token: String, val code: String)

class VerifiedRequest(val request: VerificationRequest, val tokenHash: String)

class InvalidCodeException :
    ApiException(HttpStatus.BAD_REQUEST, "bad_code", "That code or link is wrong, used or expired.", "code")

@Singleton
class MailVerifications(private val database: Database, private val hasher: KeyedHasher) {
    private val random = SecureRandom()

    fun issueProof(request: VerificationRequest): IssuedProof = database.withHandle { handle ->
        val token = HexFormat.of().formatHex(ByteArray(TOKEN_BYTES).also(random::nextBytes))
        val code = List(CODE_DIGITS) { random.nextInt(10) }.joinToString("")
        handle.execute(
            """
            INSERT INTO mail_verifications (token_hash, code_hash, purpose, email, user_id, password_hash, expires_at)
            VALUES (?, ?, ?, ?, ?, ?, now() + interval '$VERIFICATION_LIFETIME_MINUTES minutes')
            """,
            hashToken(token),
            hashEmailCode(request.email, code),
            request.purpose.name,
            request.email,
            request.userId,
            request.passwordHash,
        )
        IssuedProof(token, code)
    }

    fun revokeProof(proof: IssuedProof) {
        database.withHandle {
            it.execute("DELETE FROM mail_verifications WHERE token_hash = ?", hashToken(proof.token))
        }
    }

    /** Does not consume [proof]. A wrong code counts as a failed attempt on every active mail of that [purpose]. */
    fun verifyProof(purpose: Purpose, proof: VerificationProof): VerifiedRequest = database.withHandle { handle ->
        val matches = when (proof) {
            is VerificationProof.Link -> handle.selectList(
                "SELECT * FROM mail_verifications WHERE token_hash = ? AND purpose = ? AND $IS_ACTIVE",
                hashToken(proof.token),
                purpose.name,
            ) { toVerifiedRequest() }

            // One statement compares and counts, so concurrent requests cannot exceed five failed attempts.
            is VerificationProof.Code -> handle.selectList(
                """
                WITH attempted AS (
                  UPDATE mail_verifications SET failed_attempts = failed_attempts + (code_hash <> submitted_hash)::int
                  FROM (VALUES (?)) AS submitted (submitted_hash)
                  WHERE email = ? AND purpose = ? AND $IS_ACTIVE RETURNING *
                )
                SELECT * FROM attempted WHERE code_hash = submitted_hash
                """,
                hashEmailCode(proof.email, proof.code),
                proof.email,
                purpose.name,
            ) { toVerifiedRequest() }
        }
        matches.firstOrNull() ?: throw InvalidCodeException()
    }

    /** Deletes every proof with the same address and purpose. Of two concurrent calls, one throws. */
    fun consumeProof(handle: Handle, verified: VerifiedRequest) {
        val deletedTokenHashes = handle.selectList(
            "DELETE FROM mail_verifications WHERE email = ? AND purpose = ? RETURNING token_hash",
            verified.request.email,
            verified.request.purpose.name,
        ) { getString("token_hash") }
        if (verified.tokenHash !in deletedTokenHashes) throw InvalidCodeException()
    }

    /** [consumeProof] for a request that belongs to an account. Locks and returns its user. */
    fun consumeAccountProof(handle: Handle, verified: VerifiedRequest): User {
        val user = verified.request.userId?.let(handle::lockUser) ?: throw InvalidCodeException()
        consumeProof(handle, verified)
        return user
    }

    /** The password hashes of the five latest sign-up requests for [email], newest first. */
    fun findSignUpPasswordHashes(email: String): List<String> = database.withHandle { handle ->
        handle.selectList(
            """
            SELECT password_hash FROM mail_verifications WHERE email = ? AND purpose = ?
            ORDER BY expires_at DESC LIMIT 5
            """,
            email,
            Purpose.SIGN_UP.name,
        ) { getString("password_hash") }
    }

    /** Expired rows are kept for a week, so that sign-in can still respond with `unconfirmed`. */
    fun removeExpired() {
        database.withHandle {
            it.execute("DELETE FROM mail_verifications WHERE expires_at < now() - interval '7 days'")
        }
    }

    private fun hashToken(token: String): String = hasher.hashText("link", token)

    private fun hashEmailCode(email: String, code: String): String = hasher.hashText("code", "$email $code")

    private fun ResultSet.toVerifiedRequest(): VerifiedRequest = VerifiedRequest(
        VerificationRequest(
            Purpose.valueOf(getString("purpose")),
            getString("email"),
            getObject("user_id", UUID::class.java),
            getString("password_hash"),
        ),
        getString("token_hash"),
    )
}
