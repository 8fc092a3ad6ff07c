package homebasis.accounts

import com.auth0.jwt.JWT
import com.auth0.jwt.algorithms.Algorithm
import homebasis.settings.Settings
import jakarta.inject.Singleton
import java.security.MessageDigest
import java.time.Duration
import java.time.Instant
import java.util.UUID

private val ACCESS_TOKEN_LIFE = Duration.ofMinutes(15)

/** Who is asking, as a verified access token says. */
data class Caller(val userId: UUID, val sessionId: UUID)

data class RefreshClaim(val caller: Caller, val generation: Long)

/**
 * A refresh token is signed, not stored. So the server can give the current one again after a lost reply, and can tell
 * whose it was after the account is gone.
 */
@Singleton
class TokenSigner(settings: Settings, private val hashes: KeyedHashes) {
    private val algorithm = Algorithm.HMAC256(settings.secret)

    // A token is good at once on a second server whose clock is a little behind.
    private val verifier = JWT.require(algorithm).withClaimPresence("exp").ignoreIssuedAt().build()

    fun accessToken(caller: Caller): String {
        val now = Instant.now()
        return JWT.create()
            .withSubject("${caller.userId}")
            .withClaim("sid", "${caller.sessionId}")
            .withIssuedAt(now)
            .withExpiresAt(now + ACCESS_TOKEN_LIFE)
            .sign(algorithm)
    }

    fun readAccessToken(token: String): Caller? = runCatching {
        verifier.verify(token).run { Caller(UUID.fromString(subject), UUID.fromString(getClaim("sid").asString())) }
    }.getOrNull()

    fun refreshToken(claim: RefreshClaim): String =
        signed("${claim.caller.userId}.${claim.caller.sessionId}.${claim.generation}")

    fun readRefreshToken(token: String): RefreshClaim? {
        val claim = token.substringBeforeLast('.')
        if (!MessageDigest.isEqual(signed(claim).toByteArray(), token.toByteArray())) return null
        val (userId, sessionId, generation) = claim.split('.')
        return RefreshClaim(Caller(UUID.fromString(userId), UUID.fromString(sessionId)), generation.toLong())
    }

    private fun signed(claim: String): String = "$claim.${hashes.of("refresh", claim)}"
}
