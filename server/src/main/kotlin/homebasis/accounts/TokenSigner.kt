package homebasis.accounts

import com.auth0.jwt.JWT
import com.auth0.jwt.algorithms.Algorithm
import homebasis.http.toUuidOrNull
import homebasis.settings.Settings
import jakarta.inject.Singleton
import java.security.MessageDigest
import java.time.Duration
import java.time.Instant
import java.util.UUID

private val ACCESS_TOKEN_LIFETIME = Duration.ofMinutes(15)

/** The subject and session of a verified access token. */
data class Caller(val userId: UUID, val sessionId: UUID)

data class RefreshClaim(val caller: Caller, val generation: Long)

/**
 * Refresh tokens are signed, not stored. The server can therefore reissue the current one after a lost response, and
 * identify its user after the account is deleted.
 */
@Singleton
class TokenSigner(settings: Settings, private val hasher: KeyedHasher) {
    private val algorithm = Algorithm.HMAC256(settings.secret)

    // `iat` is ignored to tolerate clock skew between servers.
    private val verifier = JWT.require(algorithm).withClaimPresence("exp").ignoreIssuedAt().build()

    fun signAccessToken(caller: Caller): String {
        val now = Instant.now()
        return JWT.create()
            .withSubject("${caller.userId}")
            .withClaim("sid", "${caller.sessionId}")
            .withIssuedAt(now)
            .withExpiresAt(now + ACCESS_TOKEN_LIFETIME)
            .sign(algorithm)
    }

    fun verifyAccessToken(token: String): Caller? = runCatching {
        verifier.verify(token).run { Caller(UUID.fromString(subject), UUID.fromString(getClaim("sid").asString())) }
    }.getOrNull()

    fun signRefreshToken(claim: RefreshClaim): String =
        appendSignature("${claim.caller.userId}.${claim.caller.sessionId}.${claim.generation}")

    fun verifyRefreshToken(token: String): RefreshClaim? {
        val claim = token.substringBeforeLast('.')
        if (!MessageDigest.isEqual(appendSignature(claim).toByteArray(), token.toByteArray())) return null
        val (userId, sessionId, generation) = claim.split('.')
        return RefreshClaim(Caller(UUID.fromString(userId), UUID.fromString(sessionId)), generation.toLong())
    }

    /** Does not check the signature, so the result must not authorize anything. */
    fun parseUnverifiedUserId(refreshToken: String): UUID? = refreshToken.substringBefore('.').toUuidOrNull()

    private fun appendSignature(claim: String): String = "$claim.${hasher.hashText("refresh", claim)}"
}
