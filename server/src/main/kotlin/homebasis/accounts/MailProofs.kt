package homebasis.accounts

import homebasis.database.Database
import homebasis.database.rows
import homebasis.http.Refusal
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.security.SecureRandom
import java.sql.ResultSet
import java.util.HexFormat
import java.util.UUID

const val PROOF_MINUTES = 10
private const val TOKEN_BYTES = 24
private const val CODE_DIGITS = 8
private const val LIVE = "expires_at > now() AND wrong_tries < 5"

/** What somebody asked to do with an address. It takes effect once the mail to that address is answered. */
class Attempt(val purpose: Purpose, val email: String, val userId: UUID? = null, val passwordHash: String? = null)

class IssuedProof(val token: String, val code: String)

class ProvenAttempt(val attempt: Attempt, val tokenHash: String)

fun badCode(): Refusal =
    Refusal(HttpStatus.BAD_REQUEST, "bad_code", "That code or link is wrong, used or expired.", "code")

@Singleton
class MailProofs(private val database: Database, private val hashes: KeyedHashes) {
    private val random = SecureRandom()

    fun issue(attempt: Attempt): IssuedProof = database.connect { sql ->
        val token = HexFormat.of().formatHex(ByteArray(TOKEN_BYTES).also(random::nextBytes))
        val code = List(CODE_DIGITS) { random.nextInt(10) }.joinToString("")
        sql.execute(
            """
            INSERT INTO mail_proofs (token_hash, code_hash, purpose, email, user_id, password_hash, expires_at)
            VALUES (?, ?, ?, ?, ?, ?, now() + interval '$PROOF_MINUTES minutes')
            """,
            tokenHash(token),
            codeHash(attempt.email, code),
            attempt.purpose.name,
            attempt.email,
            attempt.userId,
            attempt.passwordHash,
        )
        IssuedProof(token, code)
    }

    fun withdraw(proof: IssuedProof) {
        database.connect { it.execute("DELETE FROM mail_proofs WHERE token_hash = ?", tokenHash(proof.token)) }
    }

    /** Finds the attempt without using its proof up. A wrong code counts against every live mail of that purpose. */
    fun check(purpose: Purpose, proof: Proof): ProvenAttempt = database.connect { sql ->
        val matches = when (proof) {
            is Proof.Link -> sql.rows(
                "SELECT * FROM mail_proofs WHERE token_hash = ? AND purpose = ? AND $LIVE",
                tokenHash(proof.token),
                purpose.name,
            ) { toProvenAttempt() }

            // One statement compares and counts, so guesses made side by side are still five in all.
            is Proof.Code -> sql.rows(
                """
                WITH tried AS (
                  UPDATE mail_proofs SET wrong_tries = wrong_tries + (code_hash <> guess)::int
                  FROM (VALUES (?)) AS typed (guess) WHERE email = ? AND purpose = ? AND $LIVE RETURNING *
                )
                SELECT * FROM tried WHERE code_hash = guess
                """,
                codeHash(proof.email, proof.code),
                proof.email,
                purpose.name,
            ) { toProvenAttempt() }
        }
        matches.firstOrNull() ?: throw badCode()
    }

    /** Ends this proof and the address's others of that purpose. Of two requests that bring it, one is refused. */
    fun useUp(sql: Handle, proven: ProvenAttempt) {
        val ended = sql.rows(
            "DELETE FROM mail_proofs WHERE email = ? AND purpose = ? RETURNING token_hash",
            proven.attempt.email,
            proven.attempt.purpose.name,
        ) { getString("token_hash") }
        if (proven.tokenHash !in ended) throw badCode()
    }

    /** As [useUp], for an attempt that belongs to an account. Gives the account, locked. */
    fun useUpForAccount(sql: Handle, proven: ProvenAttempt): User {
        val user = proven.attempt.userId?.let(sql::lockUser) ?: throw badCode()
        useUp(sql, proven)
        return user
    }

    /** Of the address's latest sign-up attempts, newest first. */
    fun signUpPasswordHashes(email: String): List<String> = database.connect { sql ->
        sql.rows(
            "SELECT password_hash FROM mail_proofs WHERE email = ? AND purpose = ? ORDER BY expires_at DESC LIMIT 5",
            email,
            Purpose.SIGN_UP.name,
        ) { getString("password_hash") }
    }

    /** An expired sign-up attempt is kept for a week, so that signing in can still say "unconfirmed". */
    fun removeExpired() {
        database.connect { it.execute("DELETE FROM mail_proofs WHERE expires_at < now() - interval '7 days'") }
    }

    private fun tokenHash(token: String): String = hashes.of("link", token)

    private fun codeHash(email: String, code: String): String = hashes.of("code", "$email $code")

    private fun ResultSet.toProvenAttempt(): ProvenAttempt = ProvenAttempt(
        Attempt(
            Purpose.valueOf(getString("purpose")),
            getString("email"),
            getObject("user_id", UUID::class.java),
            getString("password_hash"),
        ),
        getString("token_hash"),
    )
}
