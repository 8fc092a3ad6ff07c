package homebasis.accounts

import homebasis.http.ApiException
import homebasis.http.ConcurrencyLimiter
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.bouncycastle.crypto.generators.Argon2BytesGenerator
import org.bouncycastle.crypto.params.Argon2Parameters
import java.security.MessageDigest
import java.security.SecureRandom
import java.text.Normalizer
import java.util.Base64

/** 19 MiB, two passes, one lane. Each stored hash includes its parameters, so these can be raised. */
private const val COST = "m=19456,t=2,p=1"
private const val SALT_BYTES = 16
private const val HASH_BYTES = 32
private const val MAX_CONCURRENT_HASHES = 2

class WrongPasswordException(field: String) :
    ApiException(HttpStatus.FORBIDDEN, "wrong_password", "That password is not right.", field)

/** Argon2id hashes, stored in the PHC string format. */
@Singleton
class PasswordHasher {
    private val random = SecureRandom()
    private val limiter = ConcurrencyLimiter(MAX_CONCURRENT_HASHES)

    fun hashPassword(password: String): String =
        computeHash(password, COST, ByteArray(SALT_BYTES).also(random::nextBytes))

    /** Computes a hash even when [storedHash] is null, so response time does not reveal whether an account exists. */
    fun verifyPassword(password: String, storedHash: String?): Boolean {
        if (storedHash == null) {
            hashPassword(password)
            return false
        }
        val (cost, salt) = storedHash.split('$').drop(3)
        val candidate = computeHash(password, cost, Base64.getDecoder().decode(salt))
        return MessageDigest.isEqual(candidate.toByteArray(), storedHash.toByteArray())
    }

    private fun computeHash(password: String, cost: String, salt: ByteArray): String {
        val (memoryKiB, passes, lanes) = cost.split(',').map { it.substringAfter('=').toInt() }
        val parameters = Argon2Parameters.Builder(Argon2Parameters.ARGON2_id)
            .withMemoryAsKB(memoryKiB).withIterations(passes).withParallelism(lanes).withSalt(salt).build()
        // Keyboards differ in how they compose accented letters.
        val normalizedBytes = Normalizer.normalize(password, Normalizer.Form.NFKC).toByteArray()
        val hash = ByteArray(HASH_BYTES)
        limiter.withPermit { Argon2BytesGenerator().apply { init(parameters) }.generateBytes(normalizedBytes, hash) }
        val encode = Base64.getEncoder().withoutPadding()::encodeToString
        return listOf("", "argon2id", "v=19", cost, encode(salt), encode(hash)).joinToString("$")
    }
}
